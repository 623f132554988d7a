from roamlark.app import create_app
from roamlark.cli import create_cli
from roamlark.core.commands import EntryPoint
from roamlark.core.logs import render_json_line
from roamlark.production import create_adapters, load_settings

cli = create_cli(
    EntryPoint(
        load_settings=load_settings,
        create_adapters=create_adapters,
        create_app=create_app,
        log_renderer=render_json_line,
    )
)

if __name__ == "__main__":
    cli()
