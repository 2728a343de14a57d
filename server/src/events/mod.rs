//! Live updates. A change is published with PostgreSQL's NOTIFY, every server process listens,
//! and its [`EventHub`] passes the change to the WebSockets of that user.

mod hub;
mod model;
mod notifications;
mod socket;

pub use hub::EventHub;
pub use model::ServerEvent;
pub use notifications::{EventListener, publish_event, publish_session_end, run_event_listener};
pub use socket::build_router;
