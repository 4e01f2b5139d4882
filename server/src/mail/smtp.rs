use std::time::Duration;

use anyhow::{Context, Result};
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::content::Mail;
use crate::config::Config;

/// For the whole exchange, from connecting to the server's last reply.
const SEND_TIMEOUT: Duration = Duration::from_secs(15);

pub struct SmtpSender {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpSender {
    /// A password is never sent in clear text: with one, `smtp://` defaults to `?tls=required`.
    pub fn new(config: &Config) -> Result<Self> {
        let mut url = config.smtp_url.clone();
        if url.scheme() == "smtp" && url.password().is_some() && url.query().is_none() {
            url.set_query(Some("tls=required"));
        }
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str());
        Ok(Self {
            transport: builder.context("SMTP_URL is invalid")?.build(),
            from: config.mail_from.clone(),
        })
    }

    pub async fn send_mail(&self, mail: &Mail) -> Result<()> {
        let message_id = format!("<{}@{}>", uuid::Uuid::new_v4(), self.from.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(self.from.clone())
            .to(Mailbox::new(None, mail.recipient.parse()?))
            .subject(mail.format_subject())
            .multipart(MultiPart::alternative_plain_html(
                mail.render_text()?,
                mail.render_html()?,
            ))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("no SMTP reply within {SEND_TIMEOUT:?}"))??;
        Ok(())
    }
}
