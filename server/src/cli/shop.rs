//! The operator's `shop` commands. Results are JSON on stdout.

use anyhow::{Context, Result, bail, ensure};
use chrono_tz::Tz;
use clap::{ArgAction, Subcommand};
use sea_orm::EntityTrait;
use serde::Serialize;
use uuid::Uuid;

use crate::access::grants::{find_owner_access, load_accesses, revoke_access};
use crate::access::ownership::begin_access_change;
use crate::auth::fields::Email;
use crate::clock::{Clock, SystemClock};
use crate::database::Database;
use crate::entities::{account, shop};
use crate::ingest::changes::ShopName;
use crate::shops::{provisioning, recovery};

#[derive(Subcommand)]
pub enum ShopCommand {
    /// Create a shop and print its id and agent key
    Create {
        #[arg(long, value_parser = |name: &str| ShopName::try_from(name.to_owned()))]
        name: ShopName,
        /// An IANA name, such as Asia/Ho_Chi_Minh
        #[arg(long)]
        timezone: Tz,
        /// Turn on online reporting
        #[arg(long)]
        reporting: bool,
    },
    /// List every shop with its owners
    List,
    /// Replace a shop's agent key and print the new one
    RotateKey { shop_id: Uuid },
    /// Turn online reporting on or off
    SetReporting {
        shop_id: Uuid,
        #[arg(action = ArgAction::Set)]
        enabled: bool,
    },
    /// Remove an owner from a shop that has another one
    RemoveOwner {
        shop_id: Uuid,
        #[arg(value_parser = |email: &str| Email::try_from(email.to_owned()))]
        email: Email,
    },
    /// Print the changes of a shop that were rejected and not corrected since
    RejectedChanges { shop_id: Uuid },
    /// Discard a shop's rejected changes, which ends the owner's warning about them
    ClearRejectedChanges { shop_id: Uuid },
    /// Delete a shop's tables, inventory and members, for its software to send again
    ClearState {
        shop_id: Uuid,
        /// Confirm the deletion, which cannot be undone
        #[arg(long)]
        yes: bool,
    },
    /// Delete a shop with all of its data
    Delete {
        shop_id: Uuid,
        /// Confirm the deletion, which cannot be undone
        #[arg(long)]
        yes: bool,
    },
}

impl ShopCommand {
    pub async fn run(self, database: &Database) -> Result<()> {
        match self {
            Self::Create {
                name,
                timezone,
                reporting,
            } => {
                let now = SystemClock.now();
                print_json(
                    provisioning::create_shop(database, name.0, timezone, reporting, now).await?,
                )
            }
            Self::List => print_json(provisioning::list_shops(database).await?),
            Self::RotateKey { shop_id } => {
                let shop = load_shop(database, shop_id).await?;
                print_json(provisioning::rotate_agent_key(database, shop.id).await?)
            }
            Self::SetReporting { shop_id, enabled } => {
                let shop = load_shop(database, shop_id).await?;
                Ok(provisioning::set_reporting(database, shop.id, enabled).await?)
            }
            Self::RemoveOwner { shop_id, email } => {
                let shop = load_shop(database, shop_id).await?;
                remove_owner(database, &shop, email).await
            }
            Self::RejectedChanges { shop_id } => {
                let shop = load_shop(database, shop_id).await?;
                print_json(provisioning::list_rejected_changes(database, shop.id).await?)
            }
            Self::ClearRejectedChanges { shop_id } => {
                let shop = load_shop(database, shop_id).await?;
                Ok(recovery::clear_rejected_changes(database, shop.id).await?)
            }
            Self::ClearState { shop_id, yes } => {
                let shop = load_shop(database, shop_id).await?;
                ensure!(
                    yes,
                    "this deletes the tables, inventory and members of {:?}: repeat with --yes",
                    shop.name
                );
                Ok(recovery::clear_state(database, &shop, SystemClock.now()).await?)
            }
            Self::Delete { shop_id, yes } => {
                let shop = load_shop(database, shop_id).await?;
                ensure!(
                    yes,
                    "this deletes all data of {:?}: repeat with --yes",
                    shop.name
                );
                // Years of history can take longer than a statement outside a transaction may.
                let transaction = database.begin().await?;
                shop::Entity::delete_by_id(shop.id)
                    .exec(&transaction)
                    .await?;
                Ok(transaction.commit().await?)
            }
        }
    }
}

async fn load_shop(database: &Database, shop_id: Uuid) -> Result<shop::Model> {
    let shop = shop::Entity::find_by_id(shop_id).one(database).await?;
    shop.with_context(|| format!("no shop has the id {shop_id}"))
}

async fn remove_owner(database: &Database, shop: &shop::Model, Email(email): Email) -> Result<()> {
    let transaction = begin_access_change(database).await?;
    let account = account::Entity::find_by_email(&email)
        .one(&transaction)
        .await?
        .with_context(|| format!("no account has the e-mail {email}"))?;
    let accesses = load_accesses(&transaction, account.id).await?;
    let Ok(access) = find_owner_access(&accesses, shop.id) else {
        bail!("{email} is not an owner of {:?}", shop.name);
    };
    revoke_access(&transaction, access).await?;
    Ok(transaction.commit().await?)
}

fn print_json(value: impl Serialize) -> Result<()> {
    println!("{}", serde_json::to_string(&value)?);
    Ok(())
}
