<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Backs up everything but the token, which react-native-keychain keeps in a DataStore. -->
<full-backup-content>
    <exclude domain="file" path="datastore" />
</full-backup-content>
