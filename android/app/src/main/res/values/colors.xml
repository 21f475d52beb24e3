<resources>
  <color name="launch_background">#8FCBEF</color>
  <color name="primary">#0B5A4E</color>
</resources>
