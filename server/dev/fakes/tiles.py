from fastapi import APIRouter

TILE_PATH = "/dev/tiles/{z}/{x}/{y}.svg"
TILE_ATTRIBUTION = "Sample map, not real streets"

router = APIRouter()
