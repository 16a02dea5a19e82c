import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { api, type StudioResponse, type UserResponse } from '@/services/api/generated';

type SessionState = {
  /** Held in memory only. The secure store persists it. */
  token: string | null;
  user: UserResponse | null;
  studios: StudioResponse[];
  selectedStudioId: string | null;
  hasExpired: boolean;
  /** The code of a join link, kept through sign-up or sign-in. */
  pendingJoinCode: string | null;
};

const initialState: SessionState = {
  token: null,
  user: null,
  studios: [],
  selectedStudioId: null,
  hasExpired: false,
  pendingJoinCode: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenLoaded(state, action: PayloadAction<string | null>) {
      state.token = action.payload;
    },
    sessionStarted(state, action: PayloadAction<UserResponse>) {
      state.user = action.payload;
      state.hasExpired = false;
    },
    sessionEnded: (state, action: PayloadAction<{ hasExpired: boolean }>) => ({
      ...initialState,
      hasExpired: action.payload.hasExpired,
      pendingJoinCode: state.pendingJoinCode,
    }),
    studioSelected(state, action: PayloadAction<string>) {
      state.selectedStudioId = action.payload;
    },
    pendingJoinCodeChanged(state, action: PayloadAction<string | null>) {
      state.pendingJoinCode = action.payload;
    },
  },
  // An unchanged account keeps its identity, or each refetch would render every screen again.
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.getMe.matchFulfilled, (state, { payload }) => {
      if (state.user?.id === payload.id) {
        state.user = copyWithStructuralSharing(original(state)?.user, payload);
      }
    });
    builder.addMatcher(api.endpoints.listStudios.matchFulfilled, (state, { payload }) => {
      if (state.token) {
        state.studios = copyWithStructuralSharing(original(state)?.studios, payload.items);
      }
    });
  },
});

export const { tokenLoaded, sessionStarted, sessionEnded, studioSelected, pendingJoinCodeChanged } =
  sessionSlice.actions;
