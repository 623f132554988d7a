import asyncio

import pytest
from starlette.responses import Response

from dev.loopback import serve_on_loopback
from roamlark.core.errors import ConflictError
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.importing import insertion, pipeline
from roamlark.places.importing.pipeline import import_places
from roamlark.places.importing.records import PlaceFileError, SkipReason
from roamlark.places.models import PlaceState
from roamlark.places.sources import PlaceSource
from tests.fixtures.api import START_TIME
from tests.fixtures.places import LISBON_ID, build_feature, format_features

FEATURES = [build_feature(number, f"Place {number}") for number in range(1, 6)]


async def test_import_derives_city_and_time_zone(import_features, list_places):
    await import_features(build_feature(name='Tasca "O Zé", 1\\2'))

    [place] = await list_places()
    assert place.name == 'Tasca "O Zé", 1\\2'
    assert (place.id, place.city_id, place.time_zone) == ("osm-n1", LISBON_ID, "Europe/Lisbon")


async def test_repeated_import_changes_nothing(import_features):
    await import_features(*FEATURES)

    report = await import_features(*FEATURES)

    assert (report.added_count, report.updated_count, report.unchanged_count) == (0, 0, 5)


async def test_update_keeps_the_id_and_reported_price(create_place, import_features, list_places):
    await create_place(id="osm-n1", reported_price_level=2)

    report = await import_features(build_feature(1, "New name", opening_hours="24/7"))

    [place] = await list_places()
    assert report.updated_count == 1
    assert (place.id, place.name, place.reported_price_level) == ("osm-n1", "New name", 2)


async def test_disused_place_is_closed_but_kept(import_features, list_places):
    await import_features(build_feature())

    await import_features(build_feature(amenity=None, **{"disused:amenity": "restaurant"}))

    [place] = await list_places()
    assert (place.state, get_open_state(place, START_TIME)) == (PlaceState.CLOSED, OpenState.CLOSED)


async def test_close_missing_is_limited_to_the_area_of_the_file(import_features, list_places):
    await import_features(*FEATURES[:2], build_feature(3, "Far away", lat=41.15))

    await import_features(FEATURES[0], close_missing=True)

    assert [place.state for place in await list_places()] == ["visible", "closed", "visible"]


async def test_missing_place_reopens_when_it_is_listed_again(import_features, list_places):
    await import_features(*FEATURES[:2])
    await import_features(FEATURES[0], close_missing=True)

    await import_features(*FEATURES[:2])

    assert {place.state for place in await list_places()} == {PlaceState.VISIBLE}


async def test_interrupted_import_is_completed_by_running_it_again(import_features, monkeypatch):
    def interrupt_after_first_batch(stage, completed, total):
        if stage == "Storing":
            raise InterruptedError

    monkeypatch.setattr(pipeline, "BATCH_SIZE", 2)
    with pytest.raises(InterruptedError):
        await import_features(*FEATURES, on_progress=interrupt_after_first_batch)

    report = await import_features(*FEATURES)

    assert (report.unchanged_count, report.added_count) == (2, 3)


async def test_worker_processes_store_every_batch(import_features, list_places, monkeypatch):
    monkeypatch.setattr(pipeline, "BATCH_SIZE", 1)
    monkeypatch.setattr(insertion, "MIN_PARALLEL_RECORD_COUNT", 1)
    monkeypatch.setattr(insertion, "WORKER_COUNT", 1)

    await import_features(*FEATURES)

    assert len(await list_places()) == 5


async def test_concurrent_import_is_refused(import_features):
    imports = [import_features(*FEATURES), import_features(*FEATURES)]

    results = await asyncio.gather(*imports, return_exceptions=True)

    assert sum(isinstance(result, ConflictError) for result in results) == 1


async def test_malformed_line_is_reported_and_the_rest_imported(import_text):
    report = await import_text(format_features(build_feature()) + "{broken\n")

    assert (report.added_count, report.skipped_counts) == (1, {SkipReason.MALFORMED: 1})
    assert "line 2" in report.errors[0]


async def test_repeated_csv_id_is_reported(import_text):
    report = await import_text("id,name,category,lat,lng\na,Sol,bar,1,1\na,Lua,bar,2,2")

    assert report.errors[0].endswith("'Lua' repeats the id 'operator-a'")


async def test_repeated_openstreetmap_id_is_not_an_error(import_features):
    report = await import_features(build_feature(), build_feature())

    assert (report.skipped_counts, report.errors) == ({SkipReason.REPEATED_ID: 1}, [])


async def test_real_places_hide_the_samples_of_their_city(
    import_text, import_features, list_places
):
    samples = "name,category,lat,lng\nLisbon sample,bar,38.71,-9.14\nParis sample,bar,48.86,2.35"
    await import_text(samples, csv_source=PlaceSource.SAMPLE)

    await import_features(build_feature())
    await import_text(samples, csv_source=PlaceSource.SAMPLE)

    hidden_places = [place for place in await list_places() if place.state == PlaceState.HIDDEN]
    assert [place.name for place in hidden_places] == ["Lisbon sample"]


async def test_file_is_downloaded_from_an_address(runtime):
    async with serve_on_loopback(Response(format_features(*FEATURES))) as address:
        report = await import_places(runtime, [f"http://{address}/lisbon"])

    assert report.added_count == 5


async def test_failed_download_names_the_status(runtime):
    async with serve_on_loopback(Response(status_code=404)) as address:
        with pytest.raises(PlaceFileError, match="status 404"):
            await import_places(runtime, [f"http://{address}/lisbon"])


async def test_missing_file_is_named(runtime, tmp_path):
    with pytest.raises(PlaceFileError, match=r"absent\.csv: cannot read"):
        await import_places(runtime, [tmp_path / "absent.csv"])
