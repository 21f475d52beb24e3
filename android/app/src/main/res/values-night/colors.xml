<resources>
  <color name="primary">#7FD6C2</color>
</resources>
