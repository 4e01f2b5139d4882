//! The real executable, for tests of the command line and of process death.

use std::collections::HashMap;
use std::process::{Output, Stdio};

use serde_json::Value;
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStderr, Command};

use super::client::Client;
use super::database::TestDatabase;
use super::server::build_settings;

pub struct Installation {
    pub settings: HashMap<String, String>,
    _upload_directory: TempDir,
}

pub struct ServerProcess {
    pub child: Child,
    pub anonymous: Client,
    log: tokio::task::JoinHandle<String>,
}

impl Installation {
    pub fn new(database: &TestDatabase) -> Self {
        let upload_directory = TempDir::new().unwrap();
        Self {
            settings: build_settings(database, &upload_directory),
            _upload_directory: upload_directory,
        }
    }

    fn build_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_quanlive-server"));
        command
            .args(arguments)
            .env_clear()
            .envs(&self.settings)
            .kill_on_drop(true);
        command
    }

    pub async fn run_command(&self, arguments: &[&str]) -> Output {
        self.build_command(arguments).output().await.unwrap()
    }

    /// Asserts success and returns stdout as JSON, or null if there is none.
    pub async fn run_json_command(&self, arguments: &[&str]) -> Value {
        let output = self.run_command(arguments).await;
        assert!(
            output.status.success(),
            "{}",
            String::from_utf8_lossy(&output.stderr)
        );
        serde_json::from_slice(&output.stdout).unwrap_or_default()
    }

    /// Asserts failure and returns stderr.
    pub async fn run_failing_command(&self, arguments: &[&str]) -> String {
        let output = self.run_command(arguments).await;
        assert!(!output.status.success());
        String::from_utf8(output.stderr).unwrap()
    }

    pub async fn start_server(&self) -> ServerProcess {
        let mut child = self
            .build_command(&["serve"])
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let mut reader = BufReader::new(child.stderr.take().unwrap());
        let mut log = String::new();
        while !log.contains("listening address=") {
            assert_ne!(
                reader.read_line(&mut log).await.unwrap(),
                0,
                "the server exited: {log}"
            );
        }
        let address = log.rsplit("address=").next().unwrap().trim();
        let anonymous = Client {
            base_url: format!("http://{address}"),
            token: None,
        };
        ServerProcess {
            child,
            anonymous,
            log: tokio::spawn(read_remaining_log(reader, log)),
        }
    }
}

impl ServerProcess {
    /// Sends SIGTERM, asserts a clean exit and returns the log.
    pub async fn terminate(mut self) -> String {
        Command::new("sh")
            .args(["-c", &format!("kill {}", self.child.id().unwrap())])
            .status()
            .await
            .unwrap();
        assert!(self.child.wait().await.unwrap().success());
        self.log.await.unwrap()
    }
}

async fn read_remaining_log(mut reader: BufReader<ChildStderr>, mut log: String) -> String {
    reader.read_to_string(&mut log).await.unwrap();
    log
}
