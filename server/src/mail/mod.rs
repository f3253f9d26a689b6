//! Forwards stored feedback to the team by mail.

mod mailer;
mod template;
mod worker;

pub use mailer::{Mailer, SmtpTransport};
pub use worker::run_mail_worker;
