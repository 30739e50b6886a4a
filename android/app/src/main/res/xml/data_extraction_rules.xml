<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- A cloud backup would bring a forgotten password back after a reinstall. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- The missing token tells the new phone that the device ids are not its own. -->
    <device-transfer>
        <exclude domain="file" path="installation" />
    </device-transfer>
</data-extraction-rules>
