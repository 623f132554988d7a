<resources>
    <color name="app_background">#0E141A</color>
    <color name="app_link">#8CC8EA</color>
    <color name="launch_background">#0E141A</color>
    <color name="widget_hill">#276267</color>
    <color name="widget_sky">#1F4259</color>
    <color name="widget_surface">#18212A</color>
    <color name="widget_text">#F3F6F8</color>
    <color name="widget_text_secondary">#C5DCEA</color>
</resources>
