from fastapi import APIRouter

router = APIRouter(tags=["trip_planner"])
