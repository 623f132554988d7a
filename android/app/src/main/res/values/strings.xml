<resources>
    <string name="app_name">Roamlark</string>
    <string name="shortcut_ask_long">Ask Roamlark</string>
    <string name="shortcut_ask_short">Ask</string>
    <string name="widget_description">Your companion, your Stars and what’s next.</string>
    <string name="widget_name">Your lark</string>
    <string name="widget_signed_out">Sign in to meet your lark</string>

    <!-- Shown only in the launcher's widget picker. -->
    <string name="widget_preview_balance">420</string>
    <string name="widget_preview_headline">11:15</string>
    <string name="widget_preview_label">Up next</string>
    <string name="widget_preview_title">Coffee by the river</string>
</resources>
