//! A minimal Socket.IO client over WebSocket.

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::WAIT_TIMEOUT;
use super::client::Client;

const PING: &str = "2";
const PONG: &str = "3";
const CONNECT: &str = "40";
const EVENT: &str = "42";
const CONNECT_ERROR: &str = "44";

pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    /// The name and payload of every event read so far.
    pub events: Vec<(String, Value)>,
}

impl TestSocket {
    pub async fn connect(client: &Client) -> Self {
        Self::try_connect(client).await.unwrap()
    }

    /// The error is the message of `connect_error`.
    pub async fn try_connect(client: &Client) -> Result<Self, String> {
        let url = format!(
            "{}/socket.io/?EIO=4&transport=websocket",
            client.base_url.replace("http", "ws")
        );
        let mut socket = Self {
            stream: connect_async(url).await.unwrap().0,
            events: Vec::new(),
        };
        socket.read_packet().await.expect("the open packet arrives");
        socket
            .stream
            .send(Message::text(format!(
                "{CONNECT}{}",
                json!({"token": client.token})
            )))
            .await
            .unwrap();

        let reply = socket.read_packet().await.ok_or("closed")?;
        match reply.strip_prefix(CONNECT_ERROR) {
            Some(error) => Err(serde_json::from_str::<Value>(error).unwrap()["message"]
                .as_str()
                .unwrap()
                .to_owned()),
            None if reply.starts_with(CONNECT) => Ok(socket),
            None => Err(reply),
        }
    }

    /// Reads until an event named `name` satisfies `predicate`, and returns its payload.
    pub async fn wait_for_event(
        &mut self,
        name: &str,
        predicate: impl Fn(&Value) -> bool,
    ) -> Value {
        loop {
            let (event_name, payload) = self
                .read_event()
                .await
                .unwrap_or_else(|| panic!("closed before {name}"));
            if event_name == name && predicate(&payload) {
                return payload;
            }
        }
    }

    /// Reads until a `shop:state` has `expected` in `field`, and returns that summary.
    pub async fn wait_for_summary(&mut self, field: &str, expected: impl Into<Value>) -> Value {
        let expected = expected.into();
        self.wait_for_event("shop:state", |summary| summary[field] == expected)
            .await
    }

    /// Reads until the server closes the socket. Panics if it stays open past the timeout.
    pub async fn assert_closes(&mut self) {
        while self.read_event().await.is_some() {}
    }

    async fn read_event(&mut self) -> Option<(String, Value)> {
        let reading = async {
            loop {
                let packet = self.read_packet().await?;
                if let Some(json) = packet.strip_prefix(EVENT) {
                    self.events.push(serde_json::from_str(json).unwrap());
                    return self.events.last().cloned();
                }
            }
        };
        tokio::time::timeout(WAIT_TIMEOUT, reading)
            .await
            .expect("an event or a close arrives in time")
    }

    /// Answers pings and returns the next other packet, or `None` once the socket is closed.
    async fn read_packet(&mut self) -> Option<String> {
        loop {
            match self.stream.next().await? {
                Ok(Message::Text(text)) if text == PING => {
                    self.stream.send(Message::text(PONG)).await.ok()?
                }
                Ok(Message::Text(text)) => return Some(text.to_string()),
                _ => return None,
            }
        }
    }
}
