//! An SMTP server on loopback that keeps what it receives.

use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use quanlive_server::mail::queue::send_due_mails;
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::task::JoinSet;

use super::client::Response;
use super::server::TestServer;

#[derive(Clone, Copy, Default)]
pub enum Behavior {
    #[default]
    Accept,
    Refuse,
    /// Accepts the connection and never replies.
    Hang,
}

#[derive(Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub header_names: Vec<String>,
    pub text: String,
    pub html: String,
}

#[derive(Default)]
pub struct SmtpState {
    pub behavior: Behavior,
    pub connection_count: usize,
    pub commands: Vec<String>,
    pub mails: Vec<ReceivedMail>,
}

pub struct TestSmtpServer {
    pub url: String,
    pub state: Arc<Mutex<SmtpState>>,
    _task: JoinSet<()>,
}

impl TestSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<SmtpState>>::default();
        let task = JoinSet::from_iter([accept_connections(listener, state.clone())]);
        Self {
            url,
            state,
            _task: task,
        }
    }

    pub fn set_behavior(&self, behavior: Behavior) {
        self.state.lock().unwrap().behavior = behavior;
    }

    pub fn get_connection_count(&self) -> usize {
        self.state.lock().unwrap().connection_count
    }
}

async fn accept_connections(listener: TcpListener, state: Arc<Mutex<SmtpState>>) {
    loop {
        let (stream, _) = listener.accept().await.unwrap();
        state.lock().unwrap().connection_count += 1;
        tokio::spawn(serve_connection(stream, state.clone()));
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<SmtpState>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let behavior = state.lock().unwrap().behavior;
    match behavior {
        Behavior::Accept => writer.write_all(b"220 ready\r\n").await?,
        Behavior::Refuse => return writer.write_all(b"421 unavailable\r\n").await,
        Behavior::Hang => std::future::pending().await,
    }
    let mut lines = BufReader::new(reader).lines();
    while let Some(command) = lines.next_line().await? {
        state.lock().unwrap().commands.push(command.clone());
        if command.starts_with("EHLO") {
            writer
                .write_all(b"250-localhost\r\n250-AUTH PLAIN\r\n")
                .await?;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += line.strip_prefix('.').unwrap_or(&line);
                message += "\r\n";
            }
            state.lock().unwrap().mails.push(parse_mail(&message));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

fn parse_mail(raw_message: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(raw_message).unwrap();
    let recipient = message.to().unwrap().first().unwrap();
    ReceivedMail {
        recipient: recipient.address().unwrap().into(),
        subject: message.subject().unwrap().into(),
        header_names: message
            .headers()
            .iter()
            .map(|header| header.name().into())
            .collect(),
        text: message.body_text(0).unwrap().into(),
        html: message.body_html(0).unwrap().into(),
    }
}

impl ReceivedMail {
    /// The mailed link without PUBLIC_URL.
    pub fn get_link_path(&self) -> String {
        let path = self
            .text
            .lines()
            .find_map(|line| line.strip_prefix("https://quanlive.example"));
        path.expect("the mail has a link").into()
    }

    pub fn get_code(&self) -> String {
        let is_code = |line: &&str| line.len() == 8 && **line == line.to_uppercase();
        self.text
            .lines()
            .find(is_code)
            .expect("the mail has a code")
            .into()
    }
}

impl TestServer {
    /// Runs the mail job, and takes the mail that the SMTP server has received.
    pub async fn deliver_mails(&self) -> Vec<ReceivedMail> {
        send_due_mails(self.state.clone()).await.unwrap();
        std::mem::take(&mut self.smtp.state.lock().unwrap().mails)
    }

    /// As `deliver_mails`, and asserts that there is exactly one.
    pub async fn deliver_mail(&self) -> ReceivedMail {
        let [mail] = self
            .deliver_mails()
            .await
            .try_into()
            .expect("one mail is sent");
        mail
    }

    pub async fn request_password_reset(&self, email: &str) -> Response {
        self.anonymous
            .post("/v1/auth/forgot-password", json!({"email": email}))
            .await
    }
}
