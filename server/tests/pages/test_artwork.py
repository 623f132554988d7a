from roamlark.pages.artwork import Palette, get_category_scene, list_artwork_names, render_artwork
from roamlark.places.categories import Category


def test_every_category_has_artwork():
    assert set(map(get_category_scene, Category)) <= list_artwork_names()


def test_palette_recolours_artwork():
    assert render_artwork("tour", Palette.NIGHT) != render_artwork("tour", Palette.DAY)


async def test_unknown_artwork_is_not_found(anonymous_client):
    response = await anonymous_client.get("/page-assets/day/missing.svg")

    assert response.status_code == 404
