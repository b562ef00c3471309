<resources>
    <color name="background">#090D16</color>
    <color name="surface">#141A28</color>
    <color name="muted">#1F2739</color>
    <color name="text">#F1F4FA</color>
    <color name="secondary">#9BA6BB</color>
    <color name="primary">#7BA3FF</color>
    <color name="primary_fill">#2F68F6</color>
    <color name="primary_tint">#17264B</color>
    <color name="success">#4FD8A7</color>
    <color name="success_tint">#0E2E27</color>
    <color name="warning">#F6BD5B</color>
    <color name="warning_tint">#33270F</color>
    <color name="overlay">#2A3550</color>
</resources>
