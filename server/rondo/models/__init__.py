from rondo.discovery import import_submodules

# A foreign key resolves only once the module of its target table has been imported.
import_submodules(__name__)
