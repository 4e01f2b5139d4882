//! A loopback proxy in front of PostgreSQL, which simulates an outage for one instance.

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use tokio::task::JoinSet;
use url::Url;

pub struct DatabaseProxy {
    pub url: Url,
    is_available: watch::Sender<bool>,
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
        let mut task = JoinSet::new();
        task.spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(relay_connection(
                    client,
                    target.clone(),
                    availability.clone(),
                ));
            }
        });
        Self {
            url,
            is_available,
            _task: task,
        }
    }

    /// While unavailable, the proxy drops every connection, open ones included.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.send_replace(is_available);
    }
}

async fn relay_connection(
    mut client: TcpStream,
    target: String,
    mut availability: watch::Receiver<bool>,
) {
    let mut database = TcpStream::connect(target).await.unwrap();
    tokio::select! {
        biased;
        _ = availability.wait_for(|is_available| !is_available) => {}
        _ = tokio::io::copy_bidirectional(&mut client, &mut database) => {}
    }
}
