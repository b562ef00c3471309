"""The output format, and the area of the frame that the feed's controls leave free."""

FRAME_WIDTH_PX = 720
FRAME_HEIGHT_PX = 1280
FRAME_RATE = 30
PLAYLIST_FILE_NAME = "pitch.m3u8"
POSTER_FILE_NAME = "poster.jpg"

CONTENT_LEFT_PX = 80
CONTENT_TOP_PX = 240
CONTENT_WIDTH_PX = 520
CONTENT_HEIGHT_PX = 660
