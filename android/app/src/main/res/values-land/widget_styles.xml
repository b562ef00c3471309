<!-- Two rows of a phone's home screen are about 220 dp high in portrait, but 117 dp in landscape. -->
<resources>
    <dimen name="widget_vertical_padding">6dp</dimen>

    <style name="WidgetCount">
        <item name="android:orientation">horizontal</item>
    </style>
</resources>
