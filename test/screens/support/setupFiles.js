// Stand-ins for the native halves of the file and media libraries.
