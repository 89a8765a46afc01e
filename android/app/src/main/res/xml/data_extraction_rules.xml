<!--
    From Android 12, allowBackup="false" does not prevent a transfer to a new phone.
    The Keystore key stays behind. With this file and without its key,
    react-native-encrypted-storage would store the next session token as plain text.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="sharedpref" path="RN_ENCRYPTED_STORAGE_SHARED_PREF.xml" />
    </device-transfer>
</data-extraction-rules>
