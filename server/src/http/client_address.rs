use std::fmt::Display;
use std::net::{IpAddr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use ipnet::Ipv6Net;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The client's address, for rate limits. `X-Forwarded-For` counts only from a trusted proxy.
#[derive(Clone, Copy)]
pub struct ClientAddress(IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let is_trusted = |address: &IpAddr| {
            state
                .config
                .trusted_proxies
                .iter()
                .any(|network| network.contains(address))
        };
        // Each proxy appends its peer, so only the entries from the right can be believed.
        let headers = parts.headers.get_all("x-forwarded-for").iter();
        let mut forwarded_addresses = headers
            .flat_map(|value| value.to_str().unwrap_or_default().split(','))
            .rev()
            .map_while(|entry| entry.trim().parse::<IpAddr>().ok());

        let mut address = peer.ip().to_canonical();
        while is_trusted(&address)
            && let Some(forwarded_address) = forwarded_addresses.next()
        {
            address = forwarded_address.to_canonical();
        }
        Ok(Self(address))
    }
}

impl Display for ClientAddress {
    /// An IPv6 client controls a whole /64, so that network stands for it.
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        match self.0 {
            IpAddr::V4(address) => address.fmt(formatter),
            IpAddr::V6(address) => Ipv6Net::new_assert(address, 64).trunc().fmt(formatter),
        }
    }
}
