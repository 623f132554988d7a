from structlog.dev import ConsoleRenderer, plain_traceback

render_console_line = ConsoleRenderer(colors=False, exception_formatter=plain_traceback)
