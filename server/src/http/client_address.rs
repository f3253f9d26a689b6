use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;

use axum::extract::ConnectInfo;
use axum::http::{HeaderMap, Request};
use ipnet::{IpNet, Ipv6Net};
use tower_governor::GovernorError;
use tower_governor::key_extractor::KeyExtractor;

/// An IPv6 subscriber can use every address of a /64, so they share one rate limit.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// Identifies the client of a request for rate limiting.
#[derive(Clone)]
pub struct ClientAddressExtractor {
    trusted_proxies: Arc<[IpNet]>,
}

impl ClientAddressExtractor {
    pub fn new(trusted_proxies: &[IpNet]) -> Self {
        Self {
            trusted_proxies: trusted_proxies.into(),
        }
    }

    /// Each proxy appends its peer to `X-Forwarded-For`, so the entries are read from the right,
    /// and only while a trusted proxy wrote them. The client controls the remaining ones.
    fn resolve_client_address(&self, peer_address: IpAddr, headers: &HeaderMap) -> IpAddr {
        let mut forwarded_addresses = headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
            .rev()
            .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

        let mut address = peer_address.to_canonical();
        while self.is_trusted_proxy(address)
            && let Some(forwarded_address) = forwarded_addresses.next()
        {
            address = forwarded_address.to_canonical();
        }
        address
    }

    fn is_trusted_proxy(&self, address: IpAddr) -> bool {
        self.trusted_proxies
            .iter()
            .any(|network| network.contains(&address))
    }
}

impl KeyExtractor for ClientAddressExtractor {
    type Key = IpAddr;

    fn extract<T>(&self, request: &Request<T>) -> Result<IpAddr, GovernorError> {
        let ConnectInfo(peer) = request
            .extensions()
            .get::<ConnectInfo<SocketAddr>>()
            .ok_or(GovernorError::UnableToExtractKey)?;

        match self.resolve_client_address(peer.ip(), request.headers()) {
            IpAddr::V4(address) => Ok(address.into()),
            IpAddr::V6(address) => {
                let subnet = Ipv6Net::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH);
                Ok(subnet.network().into())
            }
        }
    }
}
