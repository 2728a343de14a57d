mod configuration;
mod database_outage;
mod database_proxy;
mod shutdown;
mod smtp;
