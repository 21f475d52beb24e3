<resources>
  <string name="app_name">Meadowlark</string>
  <string name="rescue_shortcut_label">Short of breath?</string>
</resources>
