<resources>
    <dimen name="widget_vertical_padding">12dp</dimen>

    <style name="WidgetCard">
        <item name="android:background">@drawable/widget_card</item>
        <item name="android:orientation">vertical</item>
        <item name="android:paddingBottom">@dimen/widget_vertical_padding</item>
        <item name="android:paddingLeft">14dp</item>
        <item name="android:paddingRight">14dp</item>
        <item name="android:paddingTop">@dimen/widget_vertical_padding</item>
    </style>

    <style name="WidgetCount">
        <item name="android:orientation">vertical</item>
    </style>

    <style name="WidgetText">
        <item name="android:ellipsize">end</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="WidgetText.Strong">
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:textColor">@color/secondary</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Pill" parent="WidgetText.Strong">
        <item name="android:background">@drawable/widget_card</item>
        <item name="android:paddingBottom">3dp</item>
        <item name="android:paddingLeft">9dp</item>
        <item name="android:paddingRight">9dp</item>
        <item name="android:paddingTop">3dp</item>
        <item name="android:textSize">12sp</item>
        <item name="android:visibility">gone</item>
    </style>

    <style name="WidgetText.ShortcutTitle" parent="WidgetText.Strong">
        <item name="android:gravity">bottom</item>
        <item name="android:maxLines">2</item>
        <item name="android:textColor">@color/on_fill</item>
        <item name="android:textSize">17sp</item>
    </style>

    <style name="WidgetText.ShortcutMessage" parent="WidgetText.Caption">
        <item name="android:maxLines">2</item>
        <item name="android:paddingTop">2dp</item>
        <item name="android:textColor">@color/on_fill</item>
        <item name="android:visibility">gone</item>
    </style>
</resources>
