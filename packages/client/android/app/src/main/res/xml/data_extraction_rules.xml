<?xml version="1.0" encoding="utf-8"?>
<!--
  allowBackup="false" turns cloud backups off, but Android 12 and later still copy an app's
  files to a new phone. Tracks and settings may go along; the session token may not.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="no-backup" />
    </device-transfer>
</data-extraction-rules>
