pub mod app;
pub mod catalogue;
pub mod push;
pub mod users;
