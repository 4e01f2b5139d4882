//! The command line of `quanlive-server`.

mod shop;

use std::sync::Arc;

use anyhow::Result;
use clap::{Parser, Subcommand};
use tokio::signal::unix::{SignalKind, signal};

use crate::clock::SystemClock;
use crate::config::{Config, Environment};
use crate::database::Database;
use crate::server::Server;
use crate::{database, http, jobs};

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending database migrations
    Migrate,
    /// Serve HTTP and Socket.IO
    Serve,
    /// Manage shops
    #[command(subcommand)]
    Shop(shop::ShopCommand),
    /// Print the OpenAPI document
    ExportOpenapi,
}

impl Cli {
    pub async fn run(self) -> Result<()> {
        let environment = Environment::from_process();
        match self.command {
            Command::Migrate => {
                database::apply_migrations(&connect_database(&environment).await?).await
            }
            Command::Serve => run_server(Config::from_environment(&environment)?).await,
            Command::Shop(command) => {
                let database = connect_database(&environment).await?;
                database::ensure_migrated(&database).await?;
                command.run(&database).await
            }
            Command::ExportOpenapi => {
                println!("{}", http::openapi::build_document().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

async fn connect_database(environment: &Environment) -> Result<Database> {
    Database::connect(&environment.parse_database_url()?, 1).await
}

async fn run_server(config: Config) -> Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let server = Server::bind(config, Arc::new(SystemClock)).await?;
    let mut scheduler = jobs::start_scheduler(&server.state).await?;
    tracing::info!(address = %server.address, "listening");

    let shutdown = async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    };
    server.serve(shutdown).await?;
    Ok(scheduler.shutdown().await?)
}
