"""The moves that a seat can make."""

from typing import Annotated, Literal

from pydantic import Field

from roamlark.core.schemas import RequestModel
from roamlark.games.dominoes.line import LineEnd
from roamlark.games.rummy.tiles import MAX_TILE_COUNT

TileId = Annotated[str, Field(pattern=r"^[a-z0-9-]{3,12}$")]
TileSet = Annotated[list[TileId], Field(min_length=1, max_length=MAX_TILE_COUNT)]
TileSets = Annotated[list[TileSet], Field(max_length=MAX_TILE_COUNT)]


class PlayDomino(RequestModel):
    type: Literal["play_domino"] = "play_domino"
    tile: TileId
    end: LineEnd


class SubmitTable(RequestModel):
    type: Literal["submit_table"] = "submit_table"
    sets: TileSets


class DrawTile(RequestModel):
    type: Literal["draw_tile"] = "draw_tile"


class PassTurn(RequestModel):
    type: Literal["pass_turn"] = "pass_turn"


GameAction = PlayDomino | SubmitTable | DrawTile | PassTurn
