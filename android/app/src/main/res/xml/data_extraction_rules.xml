<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Backs up everything but the token, which react-native-keychain keeps in a DataStore. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="datastore" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
