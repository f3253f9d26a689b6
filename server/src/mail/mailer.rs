use std::time::Duration;

use lettre::message::header::{ContentTransferEncoding, ContentType};
use lettre::message::{Mailbox, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;

use super::template::{format_body, format_subject};
use crate::outbox::PendingFeedback;
use crate::{Config, Error, Result};

pub type SmtpTransport = AsyncSmtpTransport<Tokio1Executor>;

pub struct Mailer {
    transport: SmtpTransport,
    sender: Mailbox,
    recipient: Mailbox,
    send_timeout: Duration,
}

impl Mailer {
    /// Returns `None` when `SMTP_URL` is not set.
    pub fn from_config(config: &Config) -> Option<Self> {
        Some(Self {
            transport: config.smtp_transport.clone()?,
            sender: config.mail_from.clone()?,
            recipient: config.mail_to.clone()?,
            send_timeout: config.smtp_timeout(),
        })
    }

    pub async fn send_feedback(&self, feedback: &PendingFeedback) -> Result<()> {
        let mail = self.compose_mail(feedback)?;
        // lettre's timeout does not apply when the relay accepts the connection and stays silent.
        timeout(self.send_timeout, self.transport.send(mail))
            .await
            .map_err(|_| Error::SmtpTimeout(self.send_timeout))??;
        Ok(())
    }

    fn compose_mail(&self, feedback: &PendingFeedback) -> Result<Message> {
        // The same on every attempt, so that a mailbox can discard a repeated delivery.
        let message_id = format!("<{}@{}>", feedback.id, self.sender.email.domain());
        // Quoted-printable keeps control characters, such as a bare CR, out of the SMTP stream.
        let body = SinglePart::builder()
            .header(ContentType::TEXT_PLAIN)
            .header(ContentTransferEncoding::QuotedPrintable)
            .body(format_body(feedback));

        Ok(Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(self.recipient.clone())
            .subject(format_subject(feedback))
            .singlepart(body)?)
    }
}
