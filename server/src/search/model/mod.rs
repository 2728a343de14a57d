//! The requests and responses of search.

mod criteria;
mod detail;
mod filters;
mod requests;
mod responses;
mod summary;

pub use criteria::*;
pub use detail::*;
pub use filters::*;
pub use requests::*;
pub use responses::*;
pub use summary::*;
