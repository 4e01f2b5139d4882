//! Who may see which shop.

mod authorized_shop;
pub mod ownership;

pub use authorized_shop::{AuthorizedShop, ShopPath, ShopRecordPath};
