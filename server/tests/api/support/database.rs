use quanlive_server::database::{Database, apply_migrations};
use sea_orm::ConnectionTrait;
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1/postgres";

/// A database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub async fn create_empty() -> Self {
        let name = format!("quanlive_test_{}", Uuid::new_v4().simple());
        execute_as_administrator(format!("CREATE DATABASE {name}")).await;
        let mut url = get_administrator_url();
        url.set_path(&name);
        Self { url, name }
    }

    pub async fn create_migrated() -> Self {
        let database = Self::create_empty().await;
        let connection = Database::connect(&database.url, 1).await.unwrap();
        apply_migrations(&connection).await.unwrap();
        database
    }
}

impl Drop for TestDatabase {
    /// Uses another thread, because the test's runtime cannot be blocked on from within.
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime.unwrap().block_on(execute_as_administrator(sql));
        });
        if thread.join().is_err() {
            eprintln!("cannot drop database {}", self.name);
        }
    }
}

fn get_administrator_url() -> Url {
    let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.into());
    url.parse().expect("DATABASE_URL is a URL")
}

async fn execute_as_administrator(sql: String) {
    let connection = sea_orm::Database::connect(get_administrator_url().as_str())
        .await
        .unwrap();
    connection.execute_unprepared(&sql).await.unwrap();
    connection.close().await.unwrap();
}
