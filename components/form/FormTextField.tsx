import {
  useController,
  type FieldValues,
  type Path,
  type UseControllerProps,
  type UseFormReturn,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

type Props<Values extends FieldValues, Name extends Path<Values>> = Omit<
  TextFieldProps,
  'error'
> & {
  form: UseFormReturn<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
  /** The field that the keyboard's next key focuses. */
  nextField?: Path<Values>;
  /** Rewrites the text as it is typed, such as grouping digits. */
  formatText?: (text: string) => string;
};

export function FormTextField<Values extends FieldValues, Name extends Path<Values>>(
  props: Props<Values, Name>,
) {
  const { form, name, rules, nextField, formatText, ...textField } = props;
  const { field, fieldState } = useController({ control: form.control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
      {...(nextField && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      })}
      {...textField}
    />
  );
}
