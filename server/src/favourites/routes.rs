use axum::extract::State;
use axum::http::StatusCode;
use chrono::DateTime;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{Favourite, FavouriteChange, FavouriteList};
use super::queries::{self, FavouriteWrite};
use crate::auth::{Session, lock_user};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{ServerEvent, publish_event};
use crate::extract::{Json, Path, Query};
use crate::state::AppState;

const MAX_FAVOURITE_COUNT: i64 = 500;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_favourites))
        .routes(routes!(add_favourite, delete_favourite))
}

#[utoipa::path(
    get,
    path = "/favourites",
    tag = "favourites",
    security(("bearer" = [])),
    responses((status = OK, description = "All of the user's favourites", body = FavouriteList))
)]
async fn list_favourites(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<FavouriteList>> {
    let stored_favourites = queries::load_favourites(&state.pool, session.user_id).await?;
    let index = state.search.refresh_index().await?;
    let favourites = stored_favourites.into_iter().filter_map(|stored| {
        let listing = index.get_listing_detail(&stored.listing_id)?;
        Some(Favourite {
            id: stored.id,
            listing_id: stored.listing_id,
            category: listing.category,
            added_at: stored.changed_at,
            listing,
        })
    });
    Ok(Json(FavouriteList {
        items: favourites.collect(),
    }))
}

#[utoipa::path(
    put,
    path = "/favourites/{listingId}",
    tag = "favourites",
    security(("bearer" = [])),
    params(("listingId" = String, Path)),
    responses((status = NO_CONTENT, description = "Added, or a later write has already won"))
)]
async fn add_favourite(
    State(state): State<AppState>,
    session: Session,
    Path(listing_id): Path<String>,
    Json(change): Json<FavouriteChange>,
) -> ApiResult<StatusCode> {
    let write = FavouriteWrite {
        user_id: session.user_id,
        listing_id,
        changed_at: change.changed_at,
        is_deletion: false,
    };
    apply_write(&state, write).await
}

#[utoipa::path(
    delete,
    path = "/favourites/{listingId}",
    tag = "favourites",
    security(("bearer" = [])),
    params(("listingId" = String, Path), FavouriteChange),
    responses((status = NO_CONTENT, description = "Deleted, or a later write has already won"))
)]
async fn delete_favourite(
    State(state): State<AppState>,
    session: Session,
    Path(listing_id): Path<String>,
    Query(change): Query<FavouriteChange>,
) -> ApiResult<StatusCode> {
    let write = FavouriteWrite {
        user_id: session.user_id,
        listing_id,
        changed_at: change.changed_at,
        is_deletion: true,
    };
    apply_write(&state, write).await
}

async fn apply_write(state: &AppState, mut write: FavouriteWrite) -> ApiResult<StatusCode> {
    // The lower bound keeps `changed_at` within the range that PostgreSQL stores.
    write.changed_at = write
        .changed_at
        .clamp(DateTime::UNIX_EPOCH, state.clock.now());

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, write.user_id).await?;
    if !queries::has_listing(&mut transaction, &write.listing_id).await? {
        let message = format!("no listing has the id {:?}", write.listing_id);
        return Err(ApiError::new(ErrorCode::NotFound, message));
    }
    if queries::upsert_favourite(&mut transaction, &write).await? {
        let count = queries::count_favourites(&mut transaction, write.user_id).await?;
        if count > MAX_FAVOURITE_COUNT {
            let message =
                format!("favourite count would be {count}, expected at most {MAX_FAVOURITE_COUNT}");
            return Err(ApiError::new(ErrorCode::FavouriteLimitReached, message));
        }
        publish_event(
            &mut *transaction,
            &[write.user_id],
            ServerEvent::FavouritesChanged,
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
