<resources>
    <string name="recording_channel_name">Meeting recording</string>
</resources>
