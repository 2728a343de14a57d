use std::sync::Arc;
use std::thread::available_parallelism;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use tokio::sync::Semaphore;

use super::Password;

/// Runs argon2 off the request threads, on at most half of the cores so that search keeps the rest.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl PasswordHasher {
    pub fn new() -> anyhow::Result<Self> {
        let permit_count = available_parallelism()?.get().div_ceil(2);
        Ok(Self {
            permits: Arc::new(Semaphore::new(permit_count)),
        })
    }

    pub async fn hash_password(&self, password: Password) -> anyhow::Result<String> {
        self.run_blocking(move || {
            let hash = Argon2::default().hash_password(password.as_bytes())?;
            Ok(hash.to_string())
        })
        .await
    }

    pub async fn verify_password(&self, password: Password, hash: &str) -> anyhow::Result<bool> {
        let hash = PasswordHash::new(hash)?;
        self.run_blocking(move || {
            let verification = Argon2::default().verify_password(password.as_bytes(), &hash);
            Ok(verification.is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = Arc::clone(&self.permits).acquire_owned().await?;
        tokio::task::spawn_blocking(move || {
            // The closure owns the permit, so a cancelled request does not release it early.
            let _permit = permit;
            task()
        })
        .await?
    }
}
