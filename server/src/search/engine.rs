//! Holds the current index of one process, and keeps it at the database's revision.

use std::num::NonZero;
use std::sync::Arc;
use std::time::{Duration, Instant};
use std::{io, thread};

use anyhow::Context;
use sqlx::PgPool;
use tokio::sync::{Mutex, Semaphore, watch};
use tokio::task::spawn_blocking;
use tokio::time::{sleep, timeout};

use super::SearchIndex;
use crate::catalogue::queries::{get_revision, load_snapshot};
use crate::error::ApiResult;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
// A query on a frozen connection never fails by itself, and would block every later refresh.
const REVISION_TIMEOUT: Duration = Duration::from_secs(5);
const SNAPSHOT_TIMEOUT: Duration = Duration::from_mins(2);
const SEARCHES_PER_CORE: usize = 2;

#[derive(Clone)]
pub struct SearchEngine {
    pool: PgPool,
    current_index: watch::Sender<Arc<SearchIndex>>,
    rebuild_lock: Arc<Mutex<()>>,
    search_permits: Arc<Semaphore>,
}

impl SearchEngine {
    pub async fn load(pool: &PgPool) -> anyhow::Result<Self> {
        let index = build_search_index(pool)
            .await
            .context("cannot build the search index")?;
        let core_count = thread::available_parallelism().map_or(1, NonZero::get);
        Ok(Self {
            pool: pool.clone(),
            current_index: watch::Sender::new(index),
            rebuild_lock: Arc::default(),
            search_permits: Arc::new(Semaphore::new(core_count * SEARCHES_PER_CORE)),
        })
    }

    /// Returns the current index without asking the database.
    pub fn index(&self) -> Arc<SearchIndex> {
        Arc::clone(&self.current_index.borrow())
    }

    pub fn watch_index(&self) -> watch::Receiver<Arc<SearchIndex>> {
        self.current_index.subscribe()
    }

    /// Returns an index with the database's revision, and rebuilds it first if that has changed.
    /// A failure keeps the previous index.
    pub async fn refresh_index(&self) -> ApiResult<Arc<SearchIndex>> {
        if self.is_index_stale().await? {
            // Its own task finishes the rebuild even if the waiting request is cancelled.
            let rebuild = tokio::spawn(self.clone().rebuild_index());
            rebuild.await.context("the index rebuild panicked")??;
        }
        Ok(self.index())
    }

    /// Runs `search` on a blocking thread, so that a slow one delays no other request.
    pub async fn run_search<T: Send + 'static>(
        &self,
        search: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let permit = Arc::clone(&self.search_permits).acquire_owned().await;
        let task = spawn_blocking(move || {
            let _permit = permit;
            search()
        });
        Ok(task.await.context("the search panicked")?)
    }

    async fn is_index_stale(&self) -> sqlx::Result<bool> {
        let revision = run_with_timeout(REVISION_TIMEOUT, get_revision(&self.pool)).await?;
        Ok(revision != self.index().revision())
    }

    async fn rebuild_index(self) -> ApiResult<()> {
        let _guard = self.rebuild_lock.lock().await;
        if self.is_index_stale().await? {
            let previous_index = self
                .current_index
                .send_replace(build_search_index(&self.pool).await?);
            spawn_blocking(move || drop(previous_index));
        }
        Ok(())
    }
}

pub async fn run_index_refresh(state: AppState) {
    loop {
        sleep(POLL_INTERVAL).await;
        if let Err(error) = state.search.refresh_index().await {
            tracing::warn!("cannot refresh the search index: {error:#}");
        }
    }
}

async fn build_search_index(pool: &PgPool) -> ApiResult<Arc<SearchIndex>> {
    let start_time = Instant::now();
    let snapshot = run_with_timeout(SNAPSHOT_TIMEOUT, load_snapshot(pool)).await?;
    let (revision, listing_count) = (snapshot.revision, snapshot.listings.len());
    let build = spawn_blocking(move || Arc::new(SearchIndex::new(snapshot)));
    let index = build.await.context("the index build panicked")?;
    tracing::info!(revision, listing_count, duration = ?start_time.elapsed(), "built the search index");
    Ok(index)
}

async fn run_with_timeout<T>(
    duration: Duration,
    query: impl Future<Output = sqlx::Result<T>>,
) -> sqlx::Result<T> {
    timeout(duration, query).await.map_err(io::Error::from)?
}
