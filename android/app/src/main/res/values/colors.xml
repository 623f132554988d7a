<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_link">#17628F</color>
    <color name="launch_background">#BBDEF0</color>
    <color name="widget_hill">#8FCBAA</color>
    <color name="widget_sky">#BBDEF0</color>
    <color name="widget_surface">#FFFFFF</color>
    <color name="widget_text">#121212</color>
    <color name="widget_text_secondary">#364B5B</color>
</resources>
