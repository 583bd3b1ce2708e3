"""The Studio backdrops. The product stands at the origin and the camera looks along +y."""
