// Stand-ins for the native halves of notifications and the screen lock.
