//! Forgot password: the request, the mailed link and the page that it opens.

pub mod mail;
mod page;
mod routes;

pub use self::routes::build_routes;

const PAGE_PATH: &str = "/reset-password";
