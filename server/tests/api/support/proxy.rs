//! A loopback proxy in front of PostgreSQL, which simulates an outage for one instance.

use std::sync::Arc;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::{Notify, watch};
use tokio::task::JoinSet;
use url::Url;

pub struct DatabaseProxy {
    pub url: Url,
    is_available: watch::Sender<bool>,
    hang_signal: Arc<Notify>,
    _task: JoinSet<()>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let target = format!(
            "{}:{}",
            database_url.host_str().unwrap(),
            database_url.port().unwrap_or(5432)
        );
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (is_available, availability) = watch::channel(true);
        let hang_signal = Arc::new(Notify::new());
        let relay_hang_signal = hang_signal.clone();
        let mut task = JoinSet::new();
        task.spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(relay_connection(
                    client,
                    target.clone(),
                    availability.clone(),
                    relay_hang_signal.clone(),
                ));
            }
        });
        Self {
            url,
            is_available,
            hang_signal,
            _task: task,
        }
    }

    /// While unavailable, the proxy drops every connection, open ones included.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.send_replace(is_available);
    }

    /// Open connections stop answering for good, without closing. New ones work.
    pub fn hang_open_connections(&self) {
        self.hang_signal.notify_waiters();
    }
}

async fn relay_connection(
    mut client: TcpStream,
    target: String,
    mut availability: watch::Receiver<bool>,
    hang_signal: Arc<Notify>,
) {
    let mut database = TcpStream::connect(target).await.unwrap();
    tokio::select! {
        biased;
        _ = availability.wait_for(|is_available| !is_available) => return,
        () = hang_signal.notified() => {}
        _ = tokio::io::copy_bidirectional(&mut client, &mut database) => return,
    }
    std::future::pending().await
}
