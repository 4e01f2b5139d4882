//! Outgoing mail. A request queues a row, and a job composes the mail and sends it by SMTP.

pub mod content;
pub mod queue;
pub mod smtp;
