"""The posed figures and the scenes that campaigns are composited from."""
