//! Push notifications.

pub mod queue;
