-- restore-backup migrates a backup of an older release in a temporary database.
GRANT ALL PRIVILEGES ON `dhuri\_restore\_%`.* TO 'dhuri'@'%';
