<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds also reach Metro and a demo on the developer's machine, at any address. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <!-- Android 7.0 lacks the root of Let's Encrypt. -->
        <trust-anchors>
            <certificates src="system" />
            <certificates src="@raw/isrg_root_x1" />
        </trust-anchors>
    </base-config>
</network-security-config>
