use chrono::{DateTime, SubsecRound, Utc};

/// The source of server time. Tests supply one that they can set.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to the microseconds that PostgreSQL stores.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}
