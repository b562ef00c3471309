<!-- The values of src/shared/constants/theme.config.ts. -->
<resources>
    <color name="brand">#1B5BF5</color>
    <color name="background">#F3F5F9</color>
    <color name="surface">#FFFFFF</color>
    <color name="muted">#EAEEF5</color>
    <color name="text">#0E1526</color>
    <color name="secondary">#5A6478</color>
    <color name="primary">#1B5BF5</color>
    <color name="primary_fill">#1B5BF5</color>
    <color name="primary_tint">#E6EEFF</color>
    <color name="success">#05744F</color>
    <color name="success_tint">#DFF6EC</color>
    <color name="warning">#9A5205</color>
    <color name="warning_tint">#FDF1DA</color>
    <color name="danger_fill">#D92D20</color>
    <color name="on_fill">#FFFFFF</color>
    <color name="on_fill_tint">#33FFFFFF</color>
    <color name="overlay">#0E1526</color>
</resources>
