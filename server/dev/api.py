"""The development API: the production app with stand-ins and the end-to-end test fixtures."""

import logging

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dealwave.core.logs import configure_logging
from dealwave.main import create_app
from dev.fixture_routes import router as fixture_router
from dev.seed.datasets import load_funds
from dev.settings import DevEnvironment, load_dev_settings
from dev.stand_ins.internet import DEV_INTEGRATIONS


def create_dev_app() -> FastAPI:
    configure_logging(logging.WARNING)
    app = create_app(load_dev_settings(), DEV_INTEGRATIONS)
    app.include_router(fixture_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


def main(reload: bool = False) -> None:
    environment = DevEnvironment()
    typer.echo(
        f"\n  Preview  http://localhost:{environment.preview_port}"
        f"\n  Inbox    http://localhost:{environment.inbox_port}"
        f"\n  Form     {load_dev_settings().public_url}/apply/{load_funds()[0].slug}\n"
    )
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=environment.api_host,
        port=environment.api_port,
        reload=reload,
        reload_dirs=["src", "dev"] if reload else None,
        log_level="warning",
        timeout_graceful_shutdown=1,
    )


if __name__ == "__main__":
    typer.run(main)
